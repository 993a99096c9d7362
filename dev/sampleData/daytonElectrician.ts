import { createDefaultProfile } from '@/domain/forms/profile';

import { createClient, createLine, type SampleBusiness } from './sampleBusiness';

export const DAYTON_ELECTRICIAN: SampleBusiness = {
  language: 'en',
  profile: {
    ...createDefaultProfile({ country: 'US', currency: 'USD' }),
    name: 'Brightline Electric',
    addressLines: ['420 Canal Road', 'Dayton, OH 45402'],
    phone: '555-0100',
    email: 'office@brightline.example',
    taxNumber: '00-0000000',
    defaultTaxRate: '8',
    paymentInstructions: 'Bank transfer to Example Bank\nRouting 000000000 · Account 0000000',
    legalFooter: 'License EL-00000',
  },
  clients: [
    createClient('Harlow Bakery', '18 Mill Street, Dayton', 'orders@harlow.example', '555-0142'),
    createClient('Oak Row Dental', '7 Oak Row, Dayton', 'desk@oakrow.example', '555-0117'),
    createClient('Linden Court', '230 Linden Avenue, Dayton', 'manager@lindencourt.example', '555-0163'),
    createClient('Corner Books', '51 Market Street, Dayton', 'hello@cornerbooks.example', '555-0128'),
    createClient('Riverside Cafe', '3 River Walk, Dayton', 'owner@riverside.example', '555-0185'),
    createClient('North Gate Gym', '900 North Gate, Dayton', 'front@northgate.example', '555-0171'),
  ],
  jobs: [
    {
      title: 'Kitchen rewire',
      notes: 'Power is off for about 3 hours.',
      lineItems: [
        createLine('Replace breaker panel', '1', 'ea', '640', '8'),
        createLine('12/2 cable', '42.5', 'ft', '1.8', '8'),
        createLine('Labor', '6', 'h', '85', '8', '10'),
      ],
    },
    {
      title: 'EV charger',
      lineItems: [
        createLine('Level 2 charger, 48 A', '1', 'ea', '949', '8'),
        createLine('6/3 cable', '35', 'ft', '9.42', '8'),
        createLine('Labor', '5', 'h', '85', '8'),
      ],
    },
    {
      title: 'Yard lighting',
      lineItems: [createLine('LED path light', '5', 'ea', '62.5', '8'), createLine('Labor', '3', 'h', '85', '8')],
    },
    { title: 'Smoke alarms', lineItems: [createLine('Hardwired smoke alarm', '6', 'ea', '60', '8')] },
    {
      title: 'Sign repair',
      lineItems: [
        createLine('LED driver', '1', 'ea', '75', '8'),
        createLine('Labor, after hours', '1', 'h', '125', '8'),
      ],
    },
    {
      title: 'Ceiling fans',
      lineItems: [createLine('Ceiling fan, 52 in', '3', 'ea', '189', '8'), createLine('Labor', '4', 'h', '85', '8')],
    },
    {
      title: 'Generator hookup',
      lineItems: [createLine('Transfer switch', '1', 'ea', '1180', '8'), createLine('Labor', '9', 'h', '85', '8')],
    },
    {
      title: 'Outlet upgrade',
      lineItems: [createLine('GFCI outlet', '8', 'ea', '28', '8'), createLine('Labor', '2.5', 'h', '85', '8')],
    },
  ],
};
