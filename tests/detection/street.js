const ORIGIN = { lat: 48.2, lng: 16.37 };
const M_PER_DEGREE = 111_195;
const M_PER_DEGREE_EAST = M_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);

/** A place, in metres from the start of the street. */
const placeAt = (north, east = 0) => ({
  lat: ORIGIN.lat + north / M_PER_DEGREE,
  lng: ORIGIN.lng + east / M_PER_DEGREE_EAST,
});

const metresOf = ({ lat, lng }) => ({
  north: (lat - ORIGIN.lat) * M_PER_DEGREE,
  east: (lng - ORIGIN.lng) * M_PER_DEGREE_EAST,
});

/** A position as expo-location reports it, taken now. */
function reading(north, { speed = 0, accuracy = 8 } = {}) {
  const { lat, lng } = placeAt(north);
  return { coords: { latitude: lat, longitude: lng, accuracy, speed }, timestamp: Date.now() };
}

module.exports = { metresOf, placeAt, reading };
