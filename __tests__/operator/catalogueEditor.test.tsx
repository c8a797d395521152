import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { buildFailure, type RouteAnswers } from '@/test/fakes/fakeApi';
import { buildOperator, buildTrade, IDS } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';
import { pressButton } from './operatorActions';

async function openGroup(answers: RouteAnswers = {}) {
  const app = await renderApp({
    user: buildOperator(),
    path: 'catalogue-editor',
    answers: { createTrade: buildTrade(), updateTrade: buildTrade(), ...answers },
  });
  await pressButton(/Water repair/);
  return app;
}

test('a catch-all has no switch', async () => {
  await openGroup();

  expect(screen.getByText('Other water repair')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Other water repair' })).toBeNull();
});

test('the switch of an inactive trade reactivates it', async () => {
  const { api } = await openGroup();

  await userEvent.press(screen.getByRole('switch', { name: 'Pump repair', checked: false }));

  expect(api.getCalls('updateTrade')).toMatchObject([
    { params: { id: IDS.inactiveTrade }, body: { active: true } },
  ]);
});

test('a trade is added to its group with both names', async () => {
  const { api } = await openGroup();

  await pressButton('Add a trade');
  await userEvent.paste(screen.getByLabelText('Chinese name'), '净水器维修');
  await userEvent.paste(screen.getByLabelText('English name'), 'Filter repair');
  await pressButton('Save');

  expect(api.getCalls('createTrade')[0].body).toEqual({
    groupId: IDS.group,
    name: '净水器维修',
    nameEn: 'Filter repair',
  });
});

test('a refused rename shows the cause and keeps the typed name', async () => {
  await openGroup({
    updateTrade: buildFailure('trade_name_taken', { nameEn: 'That name is taken' }),
  });

  await pressButton('Rename Tap repair');
  await userEvent.paste(screen.getByLabelText('English name'), 'Pump repair');
  await pressButton('Save');

  expect(await screen.findByText('That name is taken')).toBeOnTheScreen();
  expect(screen.getByLabelText('English name')).toHaveDisplayValue('Pump repair');
});
