import {
  addDays,
  MB_PER_GB,
  saoPauloDay,
} from '../../functions/domain/index.js';

const PACKAGES = [
  ['data-500', 'Internet 500 MB', 'data', 500, 790, 3],
  ['data-1gb', 'Internet 1 GB', 'data', MB_PER_GB, 1490, 30],
  ['data-5gb', 'Internet 5 GB', 'data', 5 * MB_PER_GB, 3990, 30],
  ['data-10gb', 'Internet 10 GB', 'data', 10 * MB_PER_GB, 6490, 30],
  ['voice-100', 'Voz 100 minutos', 'voice', 100, 990, 30],
  ['voice-300', 'Voz 300 minutos', 'voice', 300, 2490, 30],
];

const BENEFITS = [
  [
    'coworking',
    '2 diárias grátis de coworking',
    'Escritório',
    'manager',
    75,
    'Vale para qualquer unidade da rede parceira, com reserva antecipada.',
  ],
  [
    'contabilidade',
    '3 meses de contabilidade on-line',
    'Gestão',
    'manager',
    120,
    'Para novos contratos. Informe o código ao criar a conta.',
  ],
  [
    'cinema',
    'Cinema: 2 ingressos pelo preço de 1',
    'Lazer',
    'all',
    45,
    'De segunda a quinta, em salas 2D. Use o código na bilheteria.',
  ],
  [
    'idiomas',
    '30% em cursos de idiomas',
    'Educação',
    'all',
    90,
    'Desconto nas seis primeiras mensalidades.',
  ],
  [
    'pet-banho',
    '25% em banho e tosa',
    'Pet',
    'employee',
    60,
    'Para um pet, em qualquer loja da rede parceira.',
  ],
  [
    'pet-consulta',
    'Primeira consulta veterinária grátis',
    'Pet',
    'employee',
    30,
    'Consulta de rotina para cães e gatos, com hora marcada.',
  ],
  [
    'farmacia',
    '15% em farmácias',
    'Saúde',
    'employee',
    150,
    'Em genéricos e higiene pessoal. Apresente o código no caixa.',
  ],
  [
    'festival',
    '40% no festival de verão',
    'Lazer',
    'all',
    -3,
    'Até dois ingressos por pessoa.',
  ],
];

export function addCatalog(world) {
  world.put('catalog', 'appConfig', 'app', {
    minSupportedVersion: '1.0.0',
    androidStoreUrl: 'https://store.example/android/alinha',
    iosStoreUrl: 'https://store.example/ios/alinha',
    supportPhone: '0800 555 0100',
    privacyUrl: 'https://carrier.example/privacidade',
    passwordUrl: 'https://carrier.example/senha',
  });
  for (const [id, name, kind, amount, priceCents, validityDays] of PACKAGES) {
    world.put('catalog', 'packageOffer', id, {
      name,
      kind,
      amount,
      priceCents,
      validityDays,
    });
  }
  for (const [
    id,
    title,
    category,
    audience,
    daysLeft,
    description,
  ] of BENEFITS) {
    const expiresAt = addDays(saoPauloDay(world.clock.now()), daysLeft);
    world.put('catalog', 'benefitOffer', id, {
      title,
      category,
      audience,
      description,
      expiresAt,
    });
  }
}
