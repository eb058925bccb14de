/** Norwegian month names are lower case, except at the start of a title. */
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);
