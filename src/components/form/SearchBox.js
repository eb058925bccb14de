import TextBox from './TextBox';

const SearchBox = ({ label, value, onChange }) => (
  <TextBox
    role="searchbox"
    label={label}
    placeholder={label}
    inputMode="search"
    autoCorrect={false}
    clearButtonMode="while-editing"
    value={value}
    onChange={onChange}
  />
);

export default SearchBox;
