import { settingsSchema } from '../settings/settingsSchema';

describe('display settings', () => {
  it.each(['SQLite/log.db', '../photo.jpeg', 'file:///photo.jpeg', '..', ''])(
    'discards the image %j, which is not the name of a stored file',
    (backgroundUri) => {
      expect(settingsSchema.parse({ backgroundUri }).backgroundUri).toBeNull();
    },
  );
});
