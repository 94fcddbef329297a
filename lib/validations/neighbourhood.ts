import { z } from 'zod';

import { attachmentsSchema } from '@/components/media';
import {
  ComplexDocumentCategory,
  ContactCategory,
  DealKind,
  ParcelKind,
  PlaceCategory,
} from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import { getSecureHost } from '@/lib/utils/checkout-url';

import { phoneSchema, requireText } from './common';
import { spreadsheetFileSchema } from './spreadsheet';

const COORDINATES_PATTERN = /^(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)$/;

export const chargerDistrictsSchema = z.object({
  codes: z
    .string()
    .transform((text) => [...new Set(text.split(/[\s,]+/).filter(Boolean))])
    .refine((codes) => codes.length <= 3 && codes.every((code) => /^\d{5}$/.test(code)), {
      error: () => i18n.t('chargers.districts.invalid'),
    }),
});

export const contactSchema = z.object({
  category: z.enum(ContactCategory),
  name: requireText(40),
  // Unlike phoneSchema, it allows short numbers such as 120.
  phone: requireText(20).regex(/^\+?[0-9][0-9 -]{1,17}[0-9]$/, { error: () => i18n.t('common.validation.phone') }),
  note: z.string().trim().max(60),
});

export const parcelSchema = z.object({
  building: requireText(30),
  number: requireText(30),
  kind: z.enum(ParcelKind),
  storageLocation: requireText(40),
  memo: z.string().trim().max(100),
});

export const dealSchema = z.object({
  kind: z.enum(DealKind),
  title: requireText(80),
  description: z.string().trim().max(2000),
  photos: attachmentsSchema,
  price: z.number().max(100_000_000),
  discountPercent: z.number().max(99),
  checkoutUrl: requireText(2000).refine(getSecureHost, { error: () => i18n.t('shop.errors.invalid_checkout_url') }),
  endDate: requireText(10),
});

export const documentSchema = z.object({
  category: z.enum(ComplexDocumentCategory),
  title: requireText(100),
  files: attachmentsSchema.min(1, { error: () => i18n.t('documents.errors.pdf_required') }),
});

const coordinatesSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return undefined;
    const [, latitude = NaN, longitude = NaN] = COORDINATES_PATTERN.exec(text)?.map(Number) ?? [];
    if (Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180) return { latitude, longitude };
    context.addIssue(i18n.t('nearby.fields.coordinatesInvalid'));
    return z.NEVER;
  });

export const placeSchema = z.object({
  category: z.enum(PlaceCategory),
  name: requireText(100),
  specialty: z.string().trim().max(60),
  address: requireText(200),
  phone: z
    .string()
    .trim()
    .refine((phone) => phone === '' || phoneSchema.safeParse(phone).success, {
      error: () => i18n.t('common.validation.phone'),
    }),
  hours: z.string().trim().max(300),
  coordinates: coordinatesSchema,
});

export const placeImportSchema = z.object({ category: z.enum(PlaceCategory), file: spreadsheetFileSchema });

export const couponSchema = z.object({
  title: requireText(80),
  terms: z.string().trim().max(500),
  code: requireText(32).regex(/^[A-Za-z0-9-]{3,32}$/, { error: () => i18n.t('coupons.fields.codeInvalid') }),
  expiryDate: requireText(10),
});
