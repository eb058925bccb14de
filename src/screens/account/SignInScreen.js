import { useState } from 'react';

import CodeStep from '../../components/account/CodeStep';
import EmailStep from '../../components/account/EmailStep';

const SignInScreen = () => {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeStep = (recipient) => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return <EmailStep defaultEmail={email} onCodeSent={showCodeStep} />;
};

export default SignInScreen;
