// A page of the payment processor or the bank. The app never reads from it:
// results come from the server.
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createStylesHook, spacing } from '../../theme';
import { EmptyState } from '../states/EmptyState';
import { ProgressState } from '../states/ProgressState';

export function HostedPage({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation();
  const { WebView } = useServices().device;
  const styles = useStyles();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function reloadPage() {
    setHasLoaded(false);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon={CloudWarningIcon}
        tone="danger"
        title={t('wallet.page.failed')}
        message={t('errors.network_unreachable.message')}
        action={{
          label: t('common.retry'),
          variant: 'soft',
          onPress: reloadPage,
        }}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <WebView
        url={url}
        accessibilityLabel={title}
        onLoad={() => setHasLoaded(true)}
        onError={() => setHasFailed(true)}
        style={styles.page}
      />
      {!hasLoaded && (
        <View style={[StyleSheet.absoluteFill, styles.page]}>
          <ProgressState title={t('wallet.page.loading')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The page has margins of its own.
  frame: { flex: 1, marginHorizontal: -spacing.screen },
  page: { flex: 1, backgroundColor: colors.background },
}));
