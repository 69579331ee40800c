import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { GradientFill } from '../components/GradientFill';
import { LatestScanCard } from '../components/home/LatestScanCard';
import { StartScanAction } from '../components/home/StartScanAction';
import { LogoMark } from '../components/illustrations/LogoMark';
import { TopMatchesSection } from '../components/matches/TopMatchesSection';
import { StreakBadge } from '../components/plan/StreakBadge';
import { TodayHabitsSection } from '../components/plan/TodayHabitsSection';
import { TabScreen } from '../components/TabScreen';
import { gradients } from '../config/theme';
import { useAppSelector } from '../store/hooks';
import { selectLatestScan } from '../store/slices/scansSlice';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const scan = useAppSelector(selectLatestScan);
  return (
    <TabScreen title="Ovalo" titleIcon={<LogoMark size={32} />} headerAction={<StreakBadge />}>
      {scan ? (
        <>
          <LatestScanCard
            scan={scan}
            onPress={() => navigation.navigate('Result', { scanId: scan.id })}
          />
          <StartScanAction />
        </>
      ) : (
        <Card>
          <GradientFill colors={gradients.glow} direction="diagonal" />
          <EmptyState
            scene="noScans"
            title="No scans yet"
            message="One selfie finds your face shape and the styles that suit it."
          >
            <StartScanAction />
          </EmptyState>
        </Card>
      )}
      <TodayHabitsSection />
      {scan && <TopMatchesSection scan={scan} />}
    </TabScreen>
  );
}
