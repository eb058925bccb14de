import ContractFormScreen from '../../screens/contracts/ContractFormScreen';
import ContractPdfScreen from '../../screens/contracts/ContractPdfScreen';
import LandlordSigningScreen from '../../screens/contracts/LandlordSigningScreen';
import PaperSigningScreen from '../../screens/contracts/PaperSigningScreen';
import SigningScreen from '../../screens/contracts/SigningScreen';

export const CONTRACT_ROUTES = [
  {
    name: 'ContractForm',
    component: ContractFormScreen,
    path: 'houses/:houseId/contract/:contractId?',
    titleKey: 'contracts.formTitle',
  },
  {
    name: 'PaperSigning',
    component: PaperSigningScreen,
    path: 'contracts/:contractId/paper-signing',
    titleKey: 'paperSigning.title',
  },
  {
    name: 'ContractPdf',
    component: ContractPdfScreen,
    path: 'contracts/:contractId/pdf',
    titleKey: 'contracts.pdfTitle',
  },
  {
    name: 'Signing',
    component: SigningScreen,
    path: 'contracts/:contractId/signing',
    titleKey: 'signing.statusTitle',
  },
  {
    name: 'LandlordSigning',
    component: LandlordSigningScreen,
    path: 'contracts/:contractId/landlord-signing',
    titleKey: 'signing.signAsLandlord',
  },
];
