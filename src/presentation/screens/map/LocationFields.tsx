import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Coordinate } from '../../../domain/geography';
import { Field } from '../../components/Field';
import { Column } from '../../components/Layout';
import { FormNumberField } from '../../components/NumberField';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { createNumberSchema, createTextSchema } from '../../formSchemas';
import { spacing } from '../../theme/tokens';
import { FieldPair } from '../admin/common/FieldPair';
import { LocationPicker } from './LocationPicker';

const MAX_ADDRESS_LENGTH = 200;
// Six decimals of a degree are about 10 cm.
const COORDINATE_DECIMAL_COUNT = 6;

type LocationSchema = z.ZodObject<{
  lat: z.ZodType<number, string>;
  lng: z.ZodType<number, string>;
  addressText: z.ZodString;
}>;

export function createLocationSchema(t: TFunction): LocationSchema {
  return z.object({
    lat: createNumberSchema(t, { min: -90, max: 90 }),
    lng: createNumberSchema(t, { min: -180, max: 180 }),
    addressText: createTextSchema(t, MAX_ADDRESS_LENGTH),
  });
}

/** A site's map, coordinates and address, for a FormProvider whose schema extends `createLocationSchema`. */
export function LocationFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<z.input<LocationSchema>>();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const coordinate = createLocationSchema(t).omit({ addressText: true }).safeParse({ lat, lng }).data;

  function setCoordinate(value: Coordinate): void {
    for (const name of ['lat', 'lng'] as const) {
      setValue(name, value[name].toFixed(COORDINATE_DECIMAL_COUNT), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <Field label={t('admin.site.location')}>
        <LocationPicker value={coordinate ?? null} onChange={setCoordinate} />
      </Field>
      <Column gap={spacing.xs}>
        <FieldPair>
          <FormNumberField control={control} name="lat" label={t('admin.fields.lat')} />
          <FormNumberField control={control} name="lng" label={t('admin.fields.lng')} />
        </FieldPair>
        <Text size="small" color="text3">
          {t('admin.site.coordinateHint')}
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="addressText"
        label={t('admin.fields.address_text')}
        placeholder={t('admin.optional')}
      />
    </>
  );
}
