import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import AppText from '../common/AppText';
import OptionGroup from '../common/OptionGroup';
import SectionTitle from '../common/SectionTitle';
import QuestionLayout from './QuestionLayout';

/** The reader's questions that have a list of options: sheet, date order and decimal mark. */
const ChoiceQuestions = ({ flow }) => {
  const { t } = useTranslation();
  const { formatLongDay, formatMoney } = useFormat();
  const [answers, setAnswers] = useState({});

  const getOptionTexts = (type, { answer, preview, rowCount }) => {
    if (type === 'sheet')
      return { label: answer, description: t('import.rowCount', { count: rowCount }) };
    return {
      label: type === 'dateOrder' ? formatLongDay(preview) : formatMoney(preview),
      description: t(`importQuestions.answers.${answer}`),
    };
  };

  const renderQuestion = ({ id, type, value, line, options }) => {
    const title = t(`importQuestions.titles.${type}`, { value });
    return (
      <Fragment key={id}>
        <SectionTitle title={title} />
        <AppText color="secondary">{t(`importQuestions.hints.${type}`, { line })}</AppText>
        <OptionGroup
          label={title}
          options={options.map((option) => ({
            value: option.answer,
            ...getOptionTexts(type, option),
          }))}
          value={answers[id]}
          onChange={(answer) => setAnswers({ ...answers, [id]: answer })}
        />
      </Fragment>
    );
  };

  return (
    <QuestionLayout
      flow={flow}
      answers={answers}
      isComplete={flow.questions.every(({ id }) => id in answers)}
    >
      {flow.questions.map(renderQuestion)}
    </QuestionLayout>
  );
};

export default ChoiceQuestions;
