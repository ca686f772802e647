export interface PaymentGateway {}
