import type { Role } from '@rowrose/contract';

export interface SampleAccount {
  email: string;
  name: string;
  role: Role;
}

export const SAMPLE_ACCOUNTS = {
  grower: { email: 'sofia@example.com', name: 'Sofia Gallo', role: 'grower' },
  neighbour: { email: 'marco@example.com', name: 'Marco Ferrero', role: 'grower' },
  southernGrower: { email: 'hannah@example.com', name: 'Hannah Reid', role: 'grower' },
  technician: { email: 'tomas@example.com', name: 'Tomas Novak', role: 'technician' },
  manager: { email: 'cantina@example.com', name: 'Hillside Co-operative', role: 'org_manager' },
} satisfies Record<string, SampleAccount>;
