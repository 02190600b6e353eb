import type { Phone } from './phone.js';

/** Opens a country or city from the Destinations screen. */
export async function openDestination(phone: Phone, name: string): Promise<void> {
  await phone.getField('Search countries and cities').fill(name);
  await phone
    .getButton(new RegExp(`^${name}\\.`))
    .first()
    .click();
}
