import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, spacing } from '../../config/theme';
import type { CoachMessage } from '../../types/coach';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { bubbleStyles } from './bubbleStyles';

interface MessageBubbleProps {
  message: CoachMessage;
  onRetry: (message: CoachMessage) => void;
}

function UserBubble({ message, onRetry }: MessageBubbleProps): ReactElement {
  const isFailed = message.status === 'failed';
  return (
    <View style={styles.userColumn}>
      <View style={[bubbleStyles.bubble, styles.userBubble, isFailed && styles.failedBubble]}>
        {!isFailed && <GradientFill colors={gradients.summary} direction="diagonal" />}
        <AppText aria-label={`You: ${message.text}`} color={isFailed ? 'text' : 'textOnAccent'}>
          {message.text}
        </AppText>
      </View>
      {isFailed && (
        <View style={styles.failure}>
          <Icon name="alert-circle-outline" size={16} color="error" />
          <AppText variant="caption" color="error">
            Not sent
          </AppText>
          <Button variant="text" label="Retry" icon="refresh" onPress={() => onRetry(message)} />
        </View>
      )}
    </View>
  );
}

function CoachBubble({ message }: Pick<MessageBubbleProps, 'message'>): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[bubbleStyles.bubble, bubbleStyles.coachBubble]}>
      {message.replyKind === 'medical' && (
        <Badge label="One for a clinician" icon="stethoscope" tone="info" />
      )}
      {message.replyKind === 'unsafe' && (
        <Badge label="Not safe" icon="shield-alert-outline" tone="warning" />
      )}
      <AppText selectable aria-label={`Coach: ${message.text}`}>
        {message.text}
      </AppText>
      {message.replyKind === 'distress' && (
        <Button
          variant="secondary"
          label="Find someone to talk to"
          icon="hand-heart-outline"
          isCompact
          onPress={() => navigation.navigate('Support')}
        />
      )}
    </View>
  );
}

export const MessageBubble = memo(function Bubble(props: MessageBubbleProps): ReactElement {
  return props.message.role === 'user' ? (
    <UserBubble {...props} />
  ) : (
    <CoachBubble message={props.message} />
  );
});

const styles = StyleSheet.create({
  userColumn: { alignItems: 'flex-end' },
  userBubble: {
    maxWidth: '84%',
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.accent,
  },
  failedBubble: { backgroundColor: colors.errorSurface },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
