import { useTranslation } from 'react-i18next';

import Card from '../common/Card';
import Screen from '../common/Screen';
import FileHeading from './FileHeading';
import ImportFooter from './ImportFooter';

/** Continue submits `answers`, and is disabled unless `isComplete`. `notice` stands above it. */
const QuestionLayout = ({ flow, answers, isComplete, notice, children }) => {
  const { t } = useTranslation();

  const footer = (
    <>
      {notice}
      <ImportFooter
        flow={flow}
        label={t('importQuestions.continue')}
        disabled={!isComplete}
        onPress={() => flow.submitAnswers(answers)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Card>
        <FileHeading
          fileName={flow.source.fileName}
          details={flow.answers.sheet}
          closeLabel={t('common.cancel')}
          onClose={flow.cancelQuestions}
        />
      </Card>
      {children}
    </Screen>
  );
};

export default QuestionLayout;
