import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { MAX_COACH_MESSAGE_LENGTH } from '../../config/limits';
import { colors, radii, sizes, spacing, typography } from '../../config/theme';
import { AppText } from '../AppText';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const COUNTER_THRESHOLD = MAX_COACH_MESSAGE_LENGTH - 100;
const MAX_INPUT_HEIGHT = 120;

interface MessageInputProps {
  value: string;
  isSending: boolean;
  onChange: (value: string) => void;
  onSend: () => void;
}

export function MessageInput(props: MessageInputProps): ReactElement {
  const { value, isSending, onChange, onSend } = props;
  const canSend = value.trim() !== '' && !isSending;
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <TextInput
          aria-label="Message"
          placeholder="Ask away"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          maxLength={MAX_COACH_MESSAGE_LENGTH}
          multiline
          numberOfLines={value === '' ? 1 : undefined}
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <Touchable aria-label="Send" disabled={!canSend} onPress={onSend} style={styles.send}>
          {canSend && <GradientFill direction="diagonal" />}
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="arrow-up" color={canSend ? 'textOnAccent' : 'textMuted'} />
          )}
        </Touchable>
      </View>
      {value.length > COUNTER_THRESHOLD && (
        <AppText variant="caption" style={styles.counter}>
          {value.length} / {MAX_COACH_MESSAGE_LENGTH}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.sheet + spacing.xxs,
    backgroundColor: colors.control,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  send: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  counter: { alignSelf: 'flex-end' },
});
