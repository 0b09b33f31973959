// The links that a person is offered. What they may do is decided route by route, in guard.js.
import { isAdministrator } from './roles.js';

const SECTIONS = [
  { label: 'Orders', paths: ['orders'], anyStaff: ['orders'] },
  { label: 'Catalogue', paths: ['products', 'categories'], anyStaff: ['products'] },
  { label: 'Stock', paths: ['stock'], anyStaff: ['stock'] },
  { label: 'Centres', paths: ['centres'] },
  { label: 'Customers', paths: ['customers', 'accounts'] },
  { label: 'Refunds', paths: ['refunds'] },
  { label: 'Enquiries', paths: ['enquiries'] },
  { label: 'Import and export', paths: ['files', 'export'] },
  { label: 'Staff', paths: ['staff'] },
  { label: 'Activity', paths: ['activity'] },
];

const firstPartOf = (href) => /^\/office\/([a-z-]+)/.exec(href)?.[1];

/** Whether a link leads somewhere that this person can go. */
export function canFollow(staff, href) {
  const part = firstPartOf(href);
  return !part || isAdministrator(staff) || SECTIONS.some(({ anyStaff }) => anyStaff?.includes(part));
}

export const sectionsFor = (staff, path) =>
  SECTIONS.map(({ label, paths }) => ({
    label,
    href: `/office/${paths[0]}`,
    current: paths.includes(firstPartOf(path)),
  })).filter(({ href }) => canFollow(staff, href));
