package mailer

import (
	"fmt"

	"siteslip/server/internal/account"
)

// signInText is the sign-in mail in one language.
type signInText struct {
	subject     string
	instruction string
	// notice takes the code's lifetime in minutes.
	notice string
}

func (t signInText) formatBody(code string) string {
	notice := fmt.Sprintf(t.notice, int(account.CodeLifetime.Minutes()))
	return t.instruction + "\n\n" + code + "\n\n" + notice + "\n"
}

func getSignInText(language string) signInText {
	if text, isTranslated := signInTexts[language]; isTranslated {
		return text
	}
	return signInTexts["en"]
}

// The translations are model-written.
var signInTexts = map[string]signInText{
	"en": {
		"Your Siteslip sign-in code",
		"Enter this code in Siteslip to sign in:",
		"The code expires in %d minutes. If you didn't ask for it, you can ignore this email.",
	},
	"ja": {
		"Siteslip のサインインコード",
		"Siteslip で次のコードを入力してサインインしてください。",
		"コードの有効期限は%d分です。お心当たりがない場合は、このメールを破棄してください。",
	},
	"fr": {
		"Votre code de connexion Siteslip",
		"Saisissez ce code dans Siteslip pour vous connecter\u00a0:",
		"Ce code expire dans %d minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.",
	},
	"es": {
		"Tu código de inicio de sesión de Siteslip",
		"Introduce este código en Siteslip para iniciar sesión:",
		"El código caduca en %d minutos. Si no lo has solicitado, puedes ignorar este correo.",
	},
	"de": {
		"Ihr Anmeldecode für Siteslip",
		"Geben Sie diesen Code in Siteslip ein, um sich anzumelden:",
		"Der Code läuft in %d Minuten ab. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.",
	},
	"it": {
		"Il tuo codice di accesso a Siteslip",
		"Inserisci questo codice in Siteslip per accedere:",
		"Il codice scade tra %d minuti. Se non lo hai richiesto, puoi ignorare questa email.",
	},
	"pt-BR": {
		"Seu código de acesso ao Siteslip",
		"Digite este código no Siteslip para entrar:",
		"O código expira em %d minutos. Se você não o solicitou, pode ignorar este e-mail.",
	},
	"nl": {
		"Je inlogcode voor Siteslip",
		"Voer deze code in Siteslip in om in te loggen:",
		"De code verloopt over %d minuten. Heb je er niet om gevraagd? Dan kun je deze e-mail negeren.",
	},
	"pl": {
		"Twój kod logowania do Siteslip",
		"Wpisz ten kod w aplikacji Siteslip, aby się zalogować:",
		"Kod wygaśnie za %d min. Jeśli to nie Twoja prośba, zignoruj tę wiadomość.",
	},
	"tr": {
		"Siteslip giriş kodunuz",
		"Giriş yapmak için bu kodu Siteslip’e girin:",
		"Kodun süresi %d dakika içinde dolar. Bu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.",
	},
	"ko": {
		"Siteslip 로그인 코드",
		"로그인하려면 Siteslip에 다음 코드를 입력하세요.",
		"코드는 %d분 후에 만료됩니다. 요청하지 않으셨다면 이 이메일을 무시하셔도 됩니다.",
	},
	"zh-Hans": {
		"您的 Siteslip 登录验证码",
		"请在 Siteslip 中输入以下验证码登录：",
		"验证码将在 %d 分钟后失效。如果这不是您本人的操作，请忽略此邮件。",
	},
	"zh-Hant": {
		"您的 Siteslip 登入驗證碼",
		"請在 Siteslip 中輸入以下驗證碼登入：",
		"驗證碼將在 %d 分鐘後失效。如果這不是您本人的操作，請忽略這封郵件。",
	},
	"id": {
		"Kode masuk Siteslip Anda",
		"Masukkan kode ini di Siteslip untuk masuk:",
		"Kode ini kedaluwarsa dalam %d menit. Jika Anda tidak memintanya, abaikan email ini.",
	},
	"vi": {
		"Mã đăng nhập Siteslip của bạn",
		"Nhập mã này vào Siteslip để đăng nhập:",
		"Mã sẽ hết hạn sau %d phút. Nếu bạn không yêu cầu mã này, hãy bỏ qua email này.",
	},
	"th": {
		"รหัสเข้าสู่ระบบ Siteslip ของคุณ",
		"ป้อนรหัสนี้ใน Siteslip เพื่อเข้าสู่ระบบ:",
		"รหัสจะหมดอายุใน %d นาที หากคุณไม่ได้ขอรหัสนี้ โปรดละเว้นอีเมลฉบับนี้",
	},
}
