import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  assignColumn,
  isStayTable,
  listMissingManualRoles,
  omitGuestRoles,
} from '../../../domain/import/reader/columnRoles';
import { useOptions } from '../../hooks/useOptions';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';
import SectionTitle from '../common/SectionTitle';
import SelectBox from '../form/SelectBox';
import LabelledInput from './LabelledInput';
import QuestionLayout from './QuestionLayout';

const ROLES_BY_ROW_KIND = {
  transactions: ['date', 'text', 'amount', 'moneyIn', 'moneyOut', 'supplier', 'category', 'house'],
  stays: ['startDate', 'endDate', 'nights', 'guestName', 'totalPrice', 'fee', 'house'],
};

const ColumnsQuestion = ({ flow, question }) => {
  const { t } = useTranslation();
  const [columns, setColumns] = useState(question.columns);
  const [rowKind, setRowKind] = useState(isStayTable(columns) ? 'stays' : 'transactions');
  const rowKindOptions = useOptions('importQuestions.rowKinds', Object.keys(ROLES_BY_ROW_KIND));
  const missingRoles = listMissingManualRoles(columns, rowKind === 'stays');
  const getRoleLabel = (role) => t(`importQuestions.roles.${role}`);

  const columnOptions = [
    ...question.fileColumns.map(({ index, name, samples }) => ({
      value: index,
      label: name || t('importQuestions.unnamedColumn', { number: index + 1 }),
      description: samples.join(' · '),
    })),
    { value: null, label: t('importQuestions.noColumn') },
  ];

  const notice = missingRoles.length > 0 && (
    <AppText variant="meta" color="secondary">
      {t('importQuestions.missingRoles', { roles: missingRoles.map(getRoleLabel).join(', ') })}
    </AppText>
  );

  return (
    <QuestionLayout
      flow={flow}
      answers={{ columns: rowKind === 'stays' ? columns : omitGuestRoles(columns) }}
      isComplete={missingRoles.length === 0}
      notice={notice}
    >
      <SectionTitle title={t('importQuestions.titles.columns')} />
      <ChipGroup
        label={t('importQuestions.rowKind')}
        options={rowKindOptions}
        value={rowKind}
        onChange={setRowKind}
      />
      <AppText color="secondary">{t(`importQuestions.hints.${rowKind}`)}</AppText>
      {ROLES_BY_ROW_KIND[rowKind].map((role) => (
        <LabelledInput
          key={role}
          Input={SelectBox}
          label={getRoleLabel(role)}
          options={columnOptions}
          value={columns[role]}
          onChange={(columnIndex) => setColumns(assignColumn(columns, role, columnIndex))}
        />
      ))}
    </QuestionLayout>
  );
};

export default ColumnsQuestion;
