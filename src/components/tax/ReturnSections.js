import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listTaxSheetSections } from '../../../domain/tax/taxSheet';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useReturnFormat } from '../../hooks/useReturnFormat';
import { SPACING } from '../../theme/tokens';
import { showToast } from '../../utils/toast';
import IconButton from '../common/IconButton';
import FigureCard from './FigureCard';
import FigureRow from './FigureRow';

const RESULT_FIELDS = ['nettoLeieinntektForAndel', 'underskuddForAndel'];

/** Keeps a check mark once `text` is copied, so that the landlord sees which field is next. */
const CopyButton = ({ label, text }) => {
  const { t } = useTranslation();
  const { tax } = useServices();
  const [copiedText, setCopiedText] = useState(null);
  const isCopied = copiedText === text;
  const copying = useAction(async () => {
    await tax.copyText(text);
    setCopiedText(text);
    showToast(t('taxSheet.copied', { text }));
  });

  return (
    <View style={styles.copyButton}>
      <IconButton
        icon={isCopied ? 'checkmark-circle' : 'copy-outline'}
        color={isCopied ? 'success' : 'primary'}
        label={t('taxSheet.copy', { label })}
        onPress={copying.run}
      />
    </View>
  );
};

const ReturnRow = ({ row, isCopyable }) => {
  const { t } = useTranslation();
  const { formatValue, formatValueForPaste, getFieldLabel } = useReturnFormat();
  const label = getFieldLabel(row);
  // The landlord may have Skatteetaten's form open in Norwegian.
  const hints = [label !== row.label.nb && row.label.nb, row.isDerived && t('taxSheet.derived')];

  return (
    <FigureRow
      label={label}
      caption={isCopyable && hints.filter(Boolean).join('\n')}
      value={formatValue(row.type, row.value)}
      isTotal={RESULT_FIELDS.includes(row.field)}
      testID={`field-${row.field}`}
    >
      {isCopyable && <CopyButton label={label} text={formatValueForPaste(row.type, row.value)} />}
    </FigureRow>
  );
};

/** A payload under Skatteetaten's labels, in their order. */
const ReturnSections = ({ payload, isCopyable = false }) => {
  const { getSectionTitles } = useReturnFormat();
  return listTaxSheetSections(payload).map((section) => (
    <FigureCard key={section.key} {...getSectionTitles(section)}>
      {section.rows.map((row) => (
        <ReturnRow key={row.key} row={row} isCopyable={isCopyable} />
      ))}
    </FigureCard>
  ));
};

const styles = StyleSheet.create({ copyButton: { marginRight: -SPACING.betweenCards } });

export default ReturnSections;
