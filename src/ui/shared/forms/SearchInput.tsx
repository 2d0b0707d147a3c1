import { MAX_SEARCH_QUERY_LENGTH } from '@sidefoot/api-contract/constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { spacing, useTheme } from '../theme';
import { useInputStyles } from './inputStyles';

interface SearchInputProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, ...inputProps }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.text}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          hitSlop={spacing.md}
          onPress={() => inputProps.onChangeText('')}
        >
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}
