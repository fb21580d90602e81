import { createFakeDatabaseDriver } from './database';

it('keeps committed rows and loses an open transaction when it is opened again', async () => {
  const driver = createFakeDatabaseDriver();
  const first = await driver.openDatabase('00');
  await first.executeScript('CREATE TABLE items (id); INSERT INTO items VALUES (1); BEGIN');
  await first.runStatement('INSERT INTO items VALUES (?)', [2]);

  const second = await driver.openDatabase('00');

  expect(await second.selectRows('SELECT id FROM items', [])).toEqual([{ id: 1 }]);
});
