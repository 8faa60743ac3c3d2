import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from './render-app';

export async function chooseMethod(name: RegExp) {
  if (screen.queryByRole('button', { name: 'Add card' })) await pressControl('Add card');
  await pressControl(name);
}

export async function submitNumber(number: string, alias = '') {
  await chooseMethod(/^Type the number/);
  await typeText('Card number', number);
  await typeText('Alias', alias);
  await pressControl('Save card');
}

export async function findCards(idNumber: string) {
  await chooseMethod(/^Find by ID/);
  await typeText('ID number', idNumber);
  await pressControl('Find cards');
}
