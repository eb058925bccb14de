import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHouses } from '../../store/booksSelectors';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionTitle from '../common/SectionTitle';

/** `notes` is `[{ houseId, text }]`. A `houseId` of null is a note about all the houses. */
const HouseNotes = ({ title, notes }) => {
  const houses = useSelector(selectHouses);
  if (notes.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {notes.map(({ houseId, text }) => (
          <View key={`${houseId}/${text}`}>
            {houseId !== null && (
              <AppText variant="label">{houses.find(({ id }) => id === houseId)?.name}</AppText>
            )}
            <AppText color="secondary">{text}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
};

export default HouseNotes;
