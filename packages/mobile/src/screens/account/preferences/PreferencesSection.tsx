import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ListCard,
  ListRow,
  Section,
  SegmentedControl,
  Sheet,
} from '../../../components';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import type { Language } from '../../../services/generated';
import {
  zLanguage,
  zThemePreference,
} from '../../../services/generated/zod.gen';
import { changePreferences } from '../../../stores/preferencesStore';
import { spacing } from '../../../theme';

/** Each language is named in itself, so that its speakers can always find it. */
const LANGUAGE_NAMES: Record<Language, string> = {
  ro: 'Română',
  en: 'English',
};

export function PreferencesSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('account.sections.preferences')}>
      <ListCard>
        <ThemeSetting />
        <LanguageSetting />
      </ListCard>
    </Section>
  );
}

function ThemeSetting() {
  const { t } = useTranslation();
  const { preferences } = useServices().stores;
  const currentTheme = useAppStore('preferences', state => state.theme);
  const options = zThemePreference.options.map(value => ({
    value,
    label: t(`account.theme.${value}`),
  }));

  return (
    <View style={styles.themeSetting}>
      <ListRow icon={MoonIcon} title={t('account.theme.title')} />
      <SegmentedControl
        role="radio"
        options={options}
        value={currentTheme}
        onChange={theme => changePreferences(preferences, { theme })}
      />
    </View>
  );
}

function LanguageSetting() {
  const { t } = useTranslation();
  const { preferences } = useServices().stores;
  const currentLanguage = useAppStore('preferences', state => state.language);
  const [isChoosing, setIsChoosing] = useState(false);

  function selectLanguage(language: Language) {
    changePreferences(preferences, { language });
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        icon={TranslateIcon}
        title={t('account.language')}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isOpen={isChoosing}
        title={t('account.language')}
        onClose={() => setIsChoosing(false)}
      >
        <ListCard>
          {zLanguage.options.map(language => (
            <ListRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  themeSetting: { paddingBottom: spacing.l },
});
