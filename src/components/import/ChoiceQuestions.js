import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/tokens';
import AppText from '../common/AppText';
import OptionRow from '../common/OptionRow';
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
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {options.map((option) => (
            <OptionRow
              key={option.answer}
              isSelected={answers[id] === option.answer}
              onPress={() => setAnswers({ ...answers, [id]: option.answer })}
              {...getOptionTexts(type, option)}
            />
          ))}
        </View>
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

const styles = StyleSheet.create({ options: { gap: SPACING.inline } });

export default ChoiceQuestions;
