export { CertificatesScreen as default } from '../../features/papers/certificates-screen';
