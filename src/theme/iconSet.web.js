// This entry loads no font. assets/index.html loads the subset that scripts/createIconFont.js makes.
export { Ionicons } from '@react-native-vector-icons/ionicons/static';
