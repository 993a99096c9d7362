import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useLocalization } from '@/context/LocalizationContext';
import {
  createProfileSchema,
  toProfileFormValues,
  type BusinessProfile,
  type ProfileFormValues,
} from '@/domain/forms/profile';

export type ProfileField = keyof ProfileFormValues;

/** The optional fields, by collapsible section, in the order of the screen. */
const SECTION_FIELDS = {
  contact: ['addressLines', 'phone', 'email'],
  tax: ['taxNumber', 'taxLabel', 'defaultTaxNote'],
  payment: ['paymentInstructions', 'paymentTermsDays', 'estimateValidityDays'],
  documents: ['legalFooter'],
} satisfies Record<string, ProfileField[]>;

export type ProfileSection = keyof typeof SECTION_FIELDS;

const SECTIONS = Object.keys(SECTION_FIELDS) as ProfileSection[];
const TEXT_FIELDS: ProfileField[] = ['name', 'defaultTaxRate', ...Object.values(SECTION_FIELDS).flat()];

export interface ProfileForm extends UseFormReturn<ProfileFormValues, unknown, BusinessProfile> {
  expandedSections: ProfileSection[];
  toggleSection(section: ProfileSection): void;
  /** Expands the field's section and focuses it. */
  revealField(field: ProfileField): void;
  /** Calls `onValid` with the parsed profile, or reveals the first invalid field. */
  submitProfile(onValid: (profile: BusinessProfile) => Promise<unknown>): Promise<unknown>;
}

interface ProfileFormOptions {
  isExpanded: boolean;
  /** The name of the field to focus first. Any other text is ignored, as it may come from a link. */
  initialFocus?: string;
}

export function useProfileForm(
  profile: BusinessProfile,
  { isExpanded, initialFocus }: ProfileFormOptions,
): ProfileForm {
  const { decimalSeparator } = useLocalization();
  const form = useForm({
    defaultValues: toProfileFormValues(profile, decimalSeparator),
    resolver: zodResolver(createProfileSchema(decimalSeparator)),
    shouldFocusError: false,
  });
  const { setFocus } = form;
  const [expandedSections, setExpandedSections] = useState(isExpanded ? SECTIONS : []);
  const [focusRequest, setFocusRequest] = useState({ field: TEXT_FIELDS.find((field) => field === initialFocus) });

  // In an effect, because the field mounts only after its section expands.
  useEffect(() => {
    if (focusRequest.field) setFocus(focusRequest.field);
  }, [focusRequest, setFocus]);

  function revealField(field: ProfileField): void {
    const owners = SECTIONS.filter((section) => SECTION_FIELDS[section].some((name) => name === field));
    setExpandedSections((sections) => [...new Set([...sections, ...owners])]);
    setFocusRequest({ field });
  }

  return {
    ...form,
    expandedSections,
    revealField,
    toggleSection: (section) =>
      setExpandedSections((sections) =>
        sections.includes(section) ? sections.filter((name) => name !== section) : [...sections, section],
      ),
    submitProfile: (onValid) =>
      form.handleSubmit(onValid, (errors) => revealField(TEXT_FIELDS.find((field) => errors[field]) ?? 'name'))(),
  };
}
