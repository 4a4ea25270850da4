import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { usePlatform } from '../../platform';
import { spacing } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { useToast } from '../feedback/Toast';
import { Row } from '../layout/Stack';

const LEGAL_PAGES = ['privacy', 'terms', 'contact'] as const;

/** Links to the server's privacy, terms and contact pages in the current language. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { apiUrl, sharing } = usePlatform();
  const language = useLanguage();
  const { showErrorToast } = useToast();
  const openPage = (page: string): Promise<void> =>
    sharing
      .openUrl(`${apiUrl}/${page}?lang=${language}`)
      .catch(() => showErrorToast(t('errors.openLink')));

  return (
    <Row isWrapping justify="center" style={{ columnGap: spacing.xl }}>
      {LEGAL_PAGES.map(page => (
        <TextLink
          key={page}
          role="link"
          label={t(`legal.${page}`)}
          onPress={() => openPage(page)}
        />
      ))}
    </Row>
  );
}
