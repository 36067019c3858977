import {chooseDate, choosePhoto} from './standIns';

/** Complete every required field of Profile setup, without saving. */
export async function fillProfileForm(app, {birthDate = '1997-03-04'} = {}) {
  const {page} = app;
  await choosePhoto(page, app.getButton('Add photo'));
  await app.getButton('Edit photo 1').waitFor();
  await page.getByLabel('First name').fill('Maya');
  await page.getByRole('button', {name: 'Date of birth'}).click();
  await chooseDate(page, birthDate);
  await page.getByRole('combobox', {name: 'Gender'}).selectOption('woman');
  await page.getByRole('checkbox', {name: 'Men', exact: true}).click();
  await page.getByLabel('Home city').fill('Leeds');
  await page.getByRole('checkbox', {name: 'Wellmet may use my gender'}).click();
}
