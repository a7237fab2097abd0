import { Trans } from 'react-i18next';
import { Text } from './Text';

// Trans parses markup after interpolation, so values are escaped to keep a user's `<` as text.
const TRANSLATION_OPTIONS = { interpolation: { escapeValue: true } };

/** A screen's heading. The translation marks its one colored phrase with `<accent>`. */
export function Headline({ i18nKey, values, count, variant = 'headline', ...textProps }) {
  return (
    <Text role="heading" variant={variant} {...textProps}>
      <Trans
        i18nKey={i18nKey}
        values={values}
        count={count}
        components={{ accent: <Text variant={variant} color="accent" /> }}
        tOptions={TRANSLATION_OPTIONS}
        shouldUnescape
      />
    </Text>
  );
}
