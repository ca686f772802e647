import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  ListCard,
  ListRow,
  Section,
  StackScreen,
  Text,
} from '../../../components';
import { useCity } from '../../../hooks/useCity';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

const LICENSED_WORKS = [
  {
    name: 'OpenStreetMap',
    licence: 'Open Database License 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Inter',
    licence: 'SIL Open Font License 1.1',
    url: 'https://rsms.me/inter/',
  },
  {
    name: 'Phosphor Icons',
    licence: 'MIT License',
    url: 'https://phosphoricons.com/',
  },
];

export function AttributionScreen() {
  const { t } = useTranslation();
  const { links } = useServices().device;
  const { showErrorToast } = useToast();
  const city = useCity();

  return (
    <StackScreen title={t('legal.attribution.title')}>
      <Text color="textSecondary">{t('legal.attribution.introduction')}</Text>
      {city && (
        <Section title={t('legal.attribution.cityData', { city: city.name })}>
          <ListCard>
            {city.attributions.map(attribution => (
              <ListRow key={attribution} title={attribution} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t('legal.attribution.licences')}>
        <ListCard>
          {LICENSED_WORKS.map(({ name, licence, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={licence}
              trailing={
                <Icon
                  icon={ArrowSquareOutIcon}
                  size={18}
                  color="textSecondary"
                />
              }
              onPress={() => void links.openUrl(url).catch(showErrorToast)}
            />
          ))}
        </ListCard>
      </Section>
    </StackScreen>
  );
}
