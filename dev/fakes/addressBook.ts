import type { Contact } from '../../src/utils/contactIndex';

const LARGE_CONTACT_COUNT = 5000;

function createContact(
  name: string,
  organisation: string,
  numbersByLabel: Record<string, string>,
): Contact {
  const numbers = Object.entries(numbersByLabel).map(([label, number]) => ({ label, number }));
  return { id: name, name, organisation, numbers };
}

export const SAMPLE_CONTACTS: Contact[] = [
  createContact('Imani Okafor', 'Harbor Family Clinic', {
    'work fax': '+14155550142',
    work: '+14155550140',
    mobile: '+14155550177',
  }),
  createContact('Luis Ferreira', 'Bayside Pharmacy', {
    'work fax': '+14155550163',
    mobile: '+14155550161',
  }),
  createContact('Greta Lindqvist', 'Alder & Finch Legal', {
    'work fax': '+15105550119',
    work: '+15105550117',
  }),
  createContact('Tom Becker', 'Summit Medical Supply', {
    'work fax': '+16505550188',
    mobile: '+16505550186',
  }),
  createContact('Priya Raman', 'Pacific Orthopedics', {
    'work fax': '+14085550126',
    work: '+14085550124',
  }),
  createContact('Noah Feldman', 'Redwood Health Plan', {
    'work fax': '+19255550154',
    work: '+19255550152',
  }),
];

/** The added numbers are 555-01xx under area codes 801 to 850, which no sample contact uses. */
export function createLargeAddressBook(): Contact[] {
  const addedContacts = Array.from(
    { length: LARGE_CONTACT_COUNT - SAMPLE_CONTACTS.length },
    (_, index) => {
      const areaCode = 801 + Math.floor(index / 100);
      const lineSuffix = String(index % 100).padStart(2, '0');
      return createContact(`Contact ${index + 1}`, `Practice ${areaCode}`, {
        work: `+1 (${areaCode}) 555-01${lineSuffix}`,
      });
    },
  );
  return [...addedContacts, ...SAMPLE_CONTACTS];
}
