export const demoPassword = 'tercet-demo';

export const demoPeople = {
  ana: { displayName: 'Ana Moreno', email: 'ana@example.com' },
  luis: { displayName: 'Luis Ortega', email: 'luis@example.com' },
  marta: { displayName: 'Marta Kim', email: 'marta@example.com' },
  diego: { displayName: 'Diego Ruiz', email: 'diego@example.com' },
};

export type DemoPersonKey = keyof typeof demoPeople;
