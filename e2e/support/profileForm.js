import {chooseDate, choosePhoto} from './standIns';

const DEFAULT_BIRTH_DATE = `${new Date().getFullYear() - 30}-03-04`;

/** Complete every required field of Profile setup, without saving. */
export async function fillProfileForm(
  app,
  {
    firstName = 'Maya',
    birthDate = DEFAULT_BIRTH_DATE,
    gender = 'woman',
    interestedInLabel = 'Men',
  } = {},
) {
  const {page} = app;
  await choosePhoto(page, app.getButton('Add photo'));
  await app.getButton('Edit photo 1').waitFor();
  await page.getByLabel('First name').fill(firstName);
  await page.getByRole('button', {name: 'Date of birth'}).click();
  await chooseDate(page, birthDate);
  await page.getByRole('combobox', {name: 'Gender'}).selectOption(gender);
  await page
    .getByRole('checkbox', {name: interestedInLabel, exact: true})
    .click();
  await page.getByLabel('Home city').fill('Leeds');
  await page.getByRole('checkbox', {name: 'Wellmet may use my gender'}).click();
}
