import { createAppConfig } from '../../apps/mobile/app.config.ts';
import { sampleSupplier } from '../sample-supplier.ts';

export default createAppConfig({
  PUBLIC_URL: 'https://app.onnuri-gas.example',
  APP_ID: 'example.onnurigas.dev',
  SUPPLIER_NAME_KO: sampleSupplier.name.ko,
  SUPPLIER_NAME_EN: sampleSupplier.name.en,
  EMERGENCY_PHONE: sampleSupplier.emergencyPhone,
});
