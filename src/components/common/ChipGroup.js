import Chip from './Chip';
import Row from './Row';

/** One choice among a few `{ value, label }` options. */
const ChipGroup = ({ label, options, value, onChange }) => (
  <Row role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);

export default ChipGroup;
