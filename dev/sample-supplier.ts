/** An invented supplier. No Korean exchange begins with 0, so its numbers cannot be dialled. */
export const sampleSupplier = {
  name: { ko: '온누리도시가스', en: 'Onnuri City Gas' },
  emergencyPhone: '0620000119',
  callCentrePhone: '0620000100',
  websiteUrl: 'https://www.onnuri-gas.example',
};

export const sampleBuildVariables = {
  PUBLIC_URL: 'https://app.onnuri-gas.example',
  APP_ID: 'example.onnurigas.app',
  SUPPLIER_NAME_KO: sampleSupplier.name.ko,
  SUPPLIER_NAME_EN: sampleSupplier.name.en,
  EMERGENCY_PHONE: sampleSupplier.emergencyPhone,
};
