import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faGoogle} from '@fortawesome/free-brands-svg-icons/faGoogle';
import {faHubspot} from '@fortawesome/free-brands-svg-icons/faHubspot';
import {faMicrosoft} from '@fortawesome/free-brands-svg-icons/faMicrosoft';
import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faHandshake} from '@fortawesome/free-solid-svg-icons/faHandshake';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faNoteSticky} from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import {faRss} from '@fortawesome/free-solid-svg-icons/faRss';
import type {Source} from '../../lib/api/generatedApi';

export type ProviderName = Source['provider'];
export type SourceKind = Source['kind'];

const FORM_PROVIDERS = ['caldav', 'ics', 'imap', 'feed'] as const;

/** Connected with a form. Every other provider uses OAuth. */
export type FormProviderName = (typeof FORM_PROVIDERS)[number];

export const isFormProvider = (
  provider: ProviderName,
): provider is FormProviderName =>
  FORM_PROVIDERS.some(name => name === provider);

export const SOURCE_KINDS: readonly SourceKind[] = [
  'calendar',
  'crm',
  'news',
  'notes',
  'mail',
];

export const KIND_ICONS: Record<SourceKind, IconDefinition> = {
  calendar: faCalendarDays,
  crm: faHandshake,
  news: faRss,
  notes: faNoteSticky,
  mail: faEnvelope,
};

export const PROVIDER_ICONS: Partial<Record<ProviderName, IconDefinition>> = {
  google_calendar: faGoogle,
  gmail: faGoogle,
  microsoft_calendar: faMicrosoft,
  microsoft_mail: faMicrosoft,
  caldav: faCloud,
  ics: faLink,
  hubspot: faHubspot,
};

/** The kinds that have one provider, and so need no choice. */
export const SOLE_PROVIDERS: Partial<Record<SourceKind, ProviderName>> = {
  news: 'feed',
  notes: 'notion',
};
