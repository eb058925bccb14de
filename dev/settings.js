// The dev app imports this module too, so it must not use Node's APIs.

// The Firebase CLI never contacts a real project whose id starts with "demo-".
export const PROJECT_ID = 'demo-leiebok';
export const HOST = '127.0.0.1';
export const SAMPLE_EMAIL = 'kari@example.com';

const BASE_PORT = 21000;

/** All ports lie in one block of 100, so offsets that are multiples of 100 never collide. */
export const getPorts = (offset = 0) => {
  const firstPort = BASE_PORT + Number(offset);
  return {
    web: firstPort,
    standIns: firstPort + 1,
    auth: firstPort + 2,
    firestore: firstPort + 3,
    functions: firstPort + 4,
    firestoreWebsocket: firstPort + 5,
    hub: firstPort + 6,
    logging: firstPort + 7,
    eventarc: firstPort + 8,
    tasks: firstPort + 9,
    exportedWeb: firstPort + 10,
  };
};

export const getOrigin = (port) => `http://${HOST}:${port}`;
