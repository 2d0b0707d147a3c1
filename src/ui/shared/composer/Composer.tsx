import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { AlertText } from '../components/AlertText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stack';
import { Touchable } from '../components/Touchable';
import { useInputStyles } from '../forms/inputStyles';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles, radii, sizes, useTheme } from '../theme';
import { Quote, type QuoteProps } from './Quote';

interface ComposerProps {
  placeholder: string;
  text: string;
  maxLength: number;
  autoFocus?: boolean;
  canSend: boolean;
  isSending?: boolean;
  reply?: QuoteProps & { id: string; onCancel: () => void };
  /** Buttons before the input, and inside its end. */
  leadingButton?: ReactNode;
  inputButton?: ReactNode;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

/** The input for a message or a comment. Put it in the footer of a ComposerScreen. */
export function Composer({
  placeholder,
  text,
  maxLength,
  autoFocus,
  canSend,
  isSending,
  reply,
  leadingButton,
  inputButton,
  onChangeText,
  onSend,
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);
  // The input has no maxLength, which would silently cut pasted text.
  const isTooLong = [...text.trim()].length > maxLength;

  const replyId = reply?.id;
  useEffect(() => {
    if (replyId) {
      inputRef.current?.focus();
    }
  }, [replyId]);

  return (
    <>
      {reply && (
        <Row>
          <Column isFlexible>
            <Quote title={reply.title} text={reply.text} />
          </Column>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('composer.cancelReply')}
            onPress={reply.onCancel}
          />
        </Row>
      )}
      {isTooLong && (
        <AlertText variant="caption" color="danger">
          {t('common.validation.maxLength', { max: maxLength })}
        </AlertText>
      )}
      <Row style={styles.inputRow}>
        {leadingButton}
        <View
          style={[
            inputStyles.box,
            styles.inputBox,
            Boolean(inputButton) && styles.inputBoxWithButton,
          ]}
        >
          <TextInput
            ref={inputRef}
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            multiline
            autoFocus={autoFocus}
            value={text}
            style={[inputStyles.text, styles.input]}
            onChangeText={onChangeText}
          />
          {inputButton}
        </View>
        <Touchable
          aria-label={t('composer.send')}
          aria-busy={isSending}
          disabled={!canSend || isTooLong || !isOnline || isSending}
          style={styles.sendButton}
          onPress={() => onSend()}
        >
          {isSending ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="send" size="large" color="onPrimary" />
          )}
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  inputRow: { alignItems: 'flex-end' },
  inputBox: { flex: 1, minHeight: sizes.iconButton, alignItems: 'flex-end', gap: 0 },
  inputBoxWithButton: { paddingRight: 0 },
  input: { maxHeight: 2 * sizes.listRow },
  sendButton: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
}));
