import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { listChoiceTargets } from '../../../domain/import/listChoiceTargets';
import { MAX_NAME_LENGTH } from '../../../domain/schemas/fields';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useCategoryOptions, useHouseOptions } from '../../hooks/useOptions';
import { COLUMN, SPACING } from '../../theme/tokens';
import Button from '../common/Button';
import ChipGroup from '../common/ChipGroup';
import ModalScreen from '../common/ModalScreen';
import SwitchRow from '../form/SwitchRow';
import TextBox from '../form/TextBox';
import LabelledInput from './LabelledInput';
import MoneyInOptions from './MoneyInOptions';
import ProposalCard from './ProposalCard';
import ReasonBanner from './ReasonBanner';

/** Edits one or many proposals. `onChange` receives a choice for applyChoice. */
const ProposalEditor = ({ proposals, onChange, onClose }) => {
  const { t } = useTranslation();
  const houseOptions = useHouseOptions();
  const categoryOptions = useCategoryOptions();
  const scrollRef = useRef(null);
  const scrollViewProps = useFocusedInputScroll(scrollRef);
  const onlyProposal = proposals.length === 1 ? proposals[0] : null;

  /** Returns null if `action` has no target. `value` is undefined if the targets differ. */
  const getInputProps = (action, label, getValue) => {
    const targets = listChoiceTargets(proposals, action);
    if (targets.length === 0) return null;
    const firstValue = getValue(targets[0]);
    const rowCountText = t('import.rowCount', { count: targets.length });
    return {
      label: targets.length === proposals.length ? label : `${label} · ${rowCountText}`,
      value: targets.every((target) => getValue(target) === firstValue) ? firstValue : undefined,
    };
  };

  const nameProps = getInputProps('setName', t('fields.name'), ({ name }) => name);
  const typeProps = getInputProps(
    'setOtherIncome',
    t('import.recordAs'),
    ({ contractId, type }) => contractId ?? type,
  );
  const houseProps = getInputProps('setHouse', t('fields.house'), ({ houseId }) => houseId);
  const categoryProps = getInputProps(
    'setCategory',
    t('expenses.category'),
    ({ category }) => category,
  );
  const includeProps = getInputProps(
    'include',
    t('import.include'),
    ({ isIncluded }) => isIncluded,
  );
  const title = onlyProposal
    ? t('import.line', { line: onlyProposal.line })
    : t('import.rowCount', { count: proposals.length });

  return (
    <ModalScreen title={title} onClose={onClose}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        {onlyProposal && <ProposalCard proposal={onlyProposal} />}
        {onlyProposal && <ReasonBanner proposal={onlyProposal} />}
        {nameProps?.value !== undefined && (
          <LabelledInput
            Input={TextBox}
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            onChange={(name) => onChange({ action: 'setName', name: name.trimStart() })}
            {...nameProps}
          />
        )}
        {typeProps && <LabelledInput Input={MoneyInOptions} onChange={onChange} {...typeProps} />}
        {houseProps && houseOptions.length > 1 && (
          <LabelledInput
            Input={ChipGroup}
            options={houseOptions}
            onChange={(houseId) => onChange({ action: 'setHouse', houseId })}
            {...houseProps}
          />
        )}
        {categoryProps && (
          <LabelledInput
            Input={ChipGroup}
            hint={categoryOptions.find(({ value }) => value === categoryProps.value)?.description}
            options={categoryOptions}
            onChange={(category) => onChange({ action: 'setCategory', category })}
            {...categoryProps}
          />
        )}
        {includeProps && (
          <SwitchRow
            onChange={(isIncluded) => onChange({ action: isIncluded ? 'include' : 'exclude' })}
            {...includeProps}
          />
        )}
        <Button label={t('import.closeEditor')} onPress={onClose} />
      </ScrollView>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  content: { ...COLUMN, padding: SPACING.page, gap: SPACING.betweenFields },
});

export default ProposalEditor;
