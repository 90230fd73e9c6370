export interface Sms {
  to: string;
  text: string;
}

export interface SmsGateway {
  sendSms(sms: Sms): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface Push {
  token: string;
  title: string;
  body: string;
  /** Reaches the app's `PushService.onMessage`. Push vendors carry string values only. */
  data: Record<string, string>;
}

export interface PushGateway {
  sendPush(push: Push): Promise<void>;
}
