import { useImportFlow } from '../../hooks/useImportFlow';
import DoneStep from './DoneStep';
import PreviewStep from './PreviewStep';
import QuestionsStep from './QuestionsStep';
import StartStep from './StartStep';

const COMPONENT_BY_STEP = {
  start: StartStep,
  questions: QuestionsStep,
  preview: PreviewStep,
  done: DoneStep,
};

/** The steps share one route, because the chosen file exists only in memory. */
const ImportScreen = ({ route }) => {
  const flow = useImportFlow(route.params?.houseId);
  const Step = COMPONENT_BY_STEP[flow.step];
  return <Step flow={flow} />;
};

export default ImportScreen;
