import type { Range } from '@sidefoot/api-contract/constants';

import { i18n } from '../i18n';

/** A react-hook-form rule for one of the contract's length limits. */
export function createLengthRule(
  { min, max }: Range,
  { isOptional = false } = {},
): { validate: (value: unknown) => string | true } {
  return {
    validate(value) {
      const { length } = [...String(value).trim()];
      if (length === 0 && isOptional) {
        return true;
      }
      if (length < min) {
        return length === 0
          ? i18n.t('common.validation.required')
          : i18n.t('common.validation.minLength', { min });
      }
      return length <= max || i18n.t('common.validation.maxLength', { max });
    },
  };
}
