import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl, StackScreen, Text } from '../../../components';
import { spacing } from '../../../theme';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

type DocumentName = (typeof DOCUMENT_NAMES)[number];

export function LegalScreen() {
  const { t } = useTranslation();
  const [documentName, setDocumentName] = useState<DocumentName>('terms');
  const clauses = t(`legal.${documentName}.clauses`, { returnObjects: true });
  const options = DOCUMENT_NAMES.map(value => ({
    value,
    label: t(`legal.${value}.title`),
  }));

  return (
    <StackScreen title={t('legal.title')}>
      <SegmentedControl
        options={options}
        value={documentName}
        onChange={setDocumentName}
      />
      {Object.values<ClauseProps>(clauses).map(clause => (
        <Clause key={clause.heading} {...clause} />
      ))}
    </StackScreen>
  );
}

interface ClauseProps {
  heading: string;
  body: string;
}

function Clause({ heading, body }: ClauseProps) {
  return (
    <View style={styles.clause}>
      <Text role="heading" weight="semibold">
        {heading}
      </Text>
      <Text color="textSecondary">{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clause: { gap: spacing.xs, marginTop: spacing.s },
});
