/** Everyone here is made up, as are their numbers. */
export interface Person {
    registration: string;
    name: string;
    taxIdType: 'individual' | 'company';
    taxId: string;
    email?: string;
    phone?: string;
    address?: string;
}

export interface TestLogin extends Person {
    /** What this login is good for trying. */
    note: string;
    totpSecret: string;
}

export const PASSWORD = 'green harvest 27';

export const HELENA: TestLogin = {
    registration: '10482',
    name: 'Helena Kruger',
    taxIdType: 'individual',
    taxId: '123.410.482-26',
    email: 'helena.kruger@example.com',
    phone: '(42) 95550-0482',
    address: 'Linha Pinheiral, km 12, Guarapuava, PR',
    note: 'Account holder',
    totpSecret: 'HELENA234567HELENA234567HELENA23',
};

export const OTTO: TestLogin = {
    registration: '10317',
    name: 'Otto Kruger',
    taxIdType: 'individual',
    taxId: '123.410.317-65',
    email: 'otto.kruger@example.com',
    phone: '(42) 95550-0317',
    address: 'Linha Pinheiral, km 14, Guarapuava, PR',
    note: 'Her relative',
    totpSecret: 'KRUGER234567KRUGER234567KRUGER23',
};

export const MARTA: TestLogin = {
    registration: '10655',
    name: 'Marta Schneider',
    taxIdType: 'individual',
    taxId: '123.410.655-89',
    email: 'marta.schneider@example.com',
    phone: '(42) 95550-0655',
    address: 'Rua das Araucárias, 218, Guarapuava, PR',
    note: 'Her delegate',
    totpSecret: 'MARTA234567MARTA234567MARTA23456',
};

export const COMPANY: TestLogin = {
    registration: '20045',
    name: 'Agropecuária Três Pinheiros Ltda',
    taxIdType: 'company',
    taxId: '11.222.333/0001-81',
    email: 'office@trespinheiros.example',
    phone: '(42) 5550-0045',
    address: 'Estrada do Rio Bonito, km 4, Candói, PR',
    note: 'Company',
    totpSecret: 'TRES234567TRES234567TRES234567TR',
};

/** Has an activation code, and no password yet. */
export const NEWCOMER: Person = {
    registration: '10921',
    name: 'Lucas Ferreira',
    taxIdType: 'individual',
    taxId: '123.410.921-28',
    phone: '(42) 95550-0921',
};

export const NEIGHBOURS: Person[] = [
    {registration: '10108', name: 'Ademir Zanella', taxIdType: 'individual', taxId: '123.410.108-49'},
    {registration: '10244', name: 'Ivone Kowalski', taxIdType: 'individual', taxId: '123.410.244-75'},
    {registration: '10569', name: 'João Batista Prestes', taxIdType: 'individual', taxId: '123.410.569-11'},
    {registration: '10733', name: 'Rosângela Dalla Costa', taxIdType: 'individual', taxId: '123.410.733-36'},
];

export const TEST_LOGINS = [HELENA, OTTO, MARTA, COMPANY];
