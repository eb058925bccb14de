import Chip from './Chip';
import Row from './Row';

/** Any number of choices among a few `{ value, label }` options. `value` lists the chosen ones. */
const CheckboxChips = ({ label, options, value: chosenValues, onChange }) => {
  const toggleValue = (value) =>
    onChange(
      chosenValues.includes(value)
        ? chosenValues.filter((chosenValue) => chosenValue !== value)
        : [...chosenValues, value],
    );

  return (
    <Row role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          isSelected={chosenValues.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </Row>
  );
};

export default CheckboxChips;
