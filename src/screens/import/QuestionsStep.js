import ChoiceQuestions from '../../components/import/ChoiceQuestions';
import ColumnsQuestion from '../../components/import/ColumnsQuestion';

const QuestionsStep = ({ flow }) => {
  const [firstQuestion] = flow.questions;
  // The reader asks for the columns alone, because the other questions depend on them.
  return firstQuestion.type === 'columns' ? (
    <ColumnsQuestion flow={flow} question={firstQuestion} />
  ) : (
    <ChoiceQuestions key={firstQuestion.id} flow={flow} />
  );
};

export default QuestionsStep;
