import { useController } from 'react-hook-form';

import SwitchRow from './SwitchRow';

const SwitchField = ({ name, label, hint }) => {
  const {
    field: { value, onChange },
  } = useController({ name });
  return <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />;
};

export default SwitchField;
