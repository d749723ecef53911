<!doctype html>
{% macro render_contact(heading) %} {% if business %}
<section>
  <h2>{{ heading }}</h2>
  <address>
    <strong>{{ business.legal_name }}</strong><br />
    {{ business.address }}<br />
    <a href="mailto:{{ business.email }}">{{ business.email }}</a><br />
    <a href="tel:{{ business.phone | replace(' ', '') }}">{{ business.phone }}</a>
  </address>
</section>
{% endif %} {% endmacro %}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chamak: privacy and account deletion</title>
    <style>
      body { max-width: 40rem; margin: auto; padding: 1.25rem; background: #fdfbf5; color: #1c1c1e; font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
      header { display: flex; justify-content: space-between; align-items: center; }
      header strong { padding: 0.4rem 1rem; border-radius: 14px; background: #ffd500; font-size: 1.25rem; }
      section { margin: 0.75rem 0; padding: 0.25rem 1.25rem 0.75rem; border: 1px solid #efe8d6; border-radius: 20px; background: #fffdf7; }
      h1 { margin-top: 2rem; font-size: 1.75rem; line-height: 1.3; }
      h2 { font-size: 1.125rem; }
      a { color: #7a5a00; font-weight: 700; }
      address { font-style: normal; line-height: 2; }
    </style>
  </head>
  <body>
    <header><strong>Chamak</strong><a href="#hindi" lang="hi">हिन्दी</a></header>
    <main>
      <article>
        <h1>Privacy and account deletion</h1>
        <section>
          <h2>What we keep, and why</h2>
          <p>Your name, email and phone; your sites' addresses and GPS points; bookings, reports, photos and messages; and a provider's ID document. We use them only to arrange visits, remind you, answer you and issue invoices. A provider sees your address and phone only while the job is active. We do not sell your data or show advertising.</p>
        </section>
        <section>
          <h2>Delete your account</h2>
          <ol>
            <li>Open the Chamak app and go to <strong>Profile</strong>.</li>
            <li>Tap <strong>Delete my account</strong> and confirm.</li>
          </ol>
          <p>If you no longer have the app, email us from the Google address that you signed in with.</p>
        </section>
        <section>
          <h2>What happens next</h2>
          <p>Your account is hidden at once, and visits that have not started are cancelled. After {{ purge_days }} days, and always within 30, we erase your details, sites, photos, ID document and messages.</p>
          <p>Completed bookings keep their date, service, amounts, state and invoice number, without your name. Tax law requires us to keep a copy of each issued invoice. Reports that a provider wrote stay with their customers.</p>
        </section>
        {{ render_contact("Contact") }}
      </article>
      <article id="hindi" lang="hi">
        <h1>प्राइवेसी और खाता हटाना</h1>
        <section>
          <h2>हम क्या रखते हैं, और क्यों</h2>
          <p>आपका नाम, ईमेल और फ़ोन; साइट के पते और GPS लोकेशन; बुकिंग, रिपोर्ट, फ़ोटो और संदेश; और प्रोवाइडर का पहचान पत्र। इनका इस्तेमाल सिर्फ़ विज़िट तय करने, याद दिलाने, जवाब देने और बिल बनाने में होता है। प्रोवाइडर को आपका पता और फ़ोन काम चालू रहने तक ही दिखता है। हम आपका डेटा नहीं बेचते और विज्ञापन नहीं दिखाते।</p>
        </section>
        <section>
          <h2>अपना खाता हटाएँ</h2>
          <ol>
            <li>चमक ऐप खोलें और <strong>प्रोफ़ाइल</strong> में जाएँ।</li>
            <li><strong>मेरा खाता हटाएँ</strong> दबाएँ और पुष्टि करें।</li>
          </ol>
          <p>अगर ऐप अब आपके पास नहीं है, तो हमें उसी Google पते से ईमेल करें जिससे आपने साइन इन किया था।</p>
        </section>
        <section>
          <h2>इसके बाद क्या होता है</h2>
          <p>खाता तुरंत छिप जाता है और जो विज़िट शुरू नहीं हुईं, वे रद्द हो जाती हैं। {{ purge_days }} दिन बाद, और हर हाल में 30 दिन के भीतर, हम आपकी जानकारी, साइटें, फ़ोटो, पहचान पत्र और संदेश मिटा देते हैं।</p>
          <p>पूरी हुई बुकिंग की तारीख़, सेवा, रक़म, राज्य और बिल नंबर आपके नाम के बिना रहते हैं। टैक्स क़ानून के तहत हमें हर जारी बिल की कॉपी रखनी होती है। प्रोवाइडर की लिखी रिपोर्ट उनके ग्राहकों के पास रहती हैं।</p>
        </section>
        {{ render_contact("संपर्क") }}
      </article>
    </main>
  </body>
</html>
