import { Banner } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ServiceAlert } from '../../../services/generated';

export function AlertBanner({ alert }: { alert: ServiceAlert }) {
  const { getLocalizedText } = useFormatters();
  const title = getLocalizedText(alert.title);

  if (!alert.description) return <Banner tone="warning" message={title} />;
  return (
    <Banner
      tone="warning"
      title={title}
      message={getLocalizedText(alert.description)}
    />
  );
}
