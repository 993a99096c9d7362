import { createDefaultProfile } from '@/domain/forms/profile';

import { createClient, createLine, type SampleBusiness } from './sampleBusiness';

export const LYON_ELECTRICIAN: SampleBusiness = {
  language: 'fr',
  profile: {
    ...createDefaultProfile({ country: 'FR', currency: 'EUR' }),
    name: 'Électricité des Pentes',
    addressLines: ['12 rue des Ateliers', '69001 Lyon'],
    phone: '04 65 71 00 10',
    email: 'contact@pentes.example',
    taxNumber: 'FR00 000000000',
    defaultTaxRate: '10',
    paymentInstructions: 'Virement à Banque Exemple\nIBAN FR00 0000 0000 0000 0000 0000 000',
    legalFooter: 'EI · SIREN 000 000 000 · Escompte pour paiement anticipé : néant',
  },
  clients: [
    createClient('Boulangerie du Quai', '8 quai des Tilleuls, 69002 Lyon', 'commande@quai.example', '04 65 71 00 21'),
    createClient(
      'Cabinet des Érables',
      '41 avenue des Érables, 69003 Lyon',
      'accueil@erables.example',
      '04 65 71 00 32',
    ),
    createClient(
      'Résidence Belvédère',
      '5 montée du Belvédère, 69004 Lyon',
      'syndic@belvedere.example',
      '04 65 71 00 43',
    ),
    createClient(
      'Librairie du Passage',
      '2 passage des Relieurs, 69001 Lyon',
      'bonjour@passage.example',
      '04 65 71 00 54',
    ),
    createClient('Café de la Halle', '17 place de la Halle, 69007 Lyon', 'gerance@halle.example', '04 65 71 00 65'),
    createClient("L'Atelier A & B", '63 rue des Tisseurs, 69004 Lyon', 'atelier@ab.example', '04 65 71 00 76'),
  ],
  jobs: [
    {
      title: 'Rénovation de la cuisine',
      notes: 'Le courant sera coupé environ 3 heures.',
      lineItems: [
        createLine('Tableau électrique 2 rangées', '1', 'u', '540', '20'),
        createLine('Câble 3G2,5', '42.5', 'm', '1.85', '20'),
        createLine("Main-d'œuvre", '6', 'h', '52', '10', '10'),
      ],
    },
    {
      title: 'Borne de recharge',
      lineItems: [createLine('Borne 7,4 kW', '1', 'u', '890', '5.5'), createLine("Main-d'œuvre", '5', 'h', '52', '10')],
    },
    {
      title: 'Éclairage de la cour',
      lineItems: [
        createLine('Borne lumineuse LED', '5', 'u', '58', '20'),
        createLine("Main-d'œuvre", '3', 'h', '52', '10'),
      ],
    },
    { title: 'Détecteurs de fumée', lineItems: [createLine('Détecteur de fumée', '6', 'u', '44', '10')] },
    {
      title: "Réparation de l'enseigne",
      lineItems: [
        createLine('Alimentation LED', '1', 'u', '68', '20'),
        createLine('Déplacement', '1', 'forfait', '45', '20'),
      ],
    },
    {
      title: 'Ventilation',
      lineItems: [
        createLine('VMC simple flux', '1', 'u', '310', '10'),
        createLine("Main-d'œuvre", '4', 'h', '52', '10'),
      ],
    },
    {
      title: 'Mise aux normes',
      lineItems: [
        createLine('Mise à la terre', '1', 'forfait', '780', '10'),
        createLine("Main-d'œuvre", '12', 'h', '52', '10'),
      ],
    },
    {
      title: 'Ajout de prises',
      lineItems: [createLine('Prise 2P+T', '8', 'u', '19.5', '10'), createLine("Main-d'œuvre", '2.5', 'h', '52', '10')],
    },
  ],
};
