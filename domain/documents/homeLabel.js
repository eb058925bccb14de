export const getHomeLabel = (house) => house.address || house.name;
