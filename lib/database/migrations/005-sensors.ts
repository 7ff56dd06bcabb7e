export const CREATE_SENSORS = `
  CREATE TABLE pairedSensors (
    kind TEXT PRIMARY KEY NOT NULL,
    id TEXT NOT NULL,
    name TEXT
  );
`;
