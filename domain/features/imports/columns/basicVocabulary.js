/**
 * The commonest title words of further languages, by the concepts of `vocabulary.js`: Portuguese,
 * Italian, Dutch, Swedish, Norwegian, Danish, Polish, Czech, Romanian, Indonesian, Turkish,
 * Vietnamese, Russian, Ukrainian, Thai, Chinese, Japanese and Korean.
 */
export const BASIC_WORDS_BY_CONCEPT = {
  item: `equipamento produto máquina ativo veículo aparelho attrezzatura prodotto apparecchio macchina
    dispositivo veicolo apparaat toestel utrustning utstyr udstyr produkt sprzęt urządzenie maszyna
    zařízení echipament barang alat aset mesin peralatan perangkat kendaraan ekipman cihaz ürün makine
    demirbaş araç thiếtbị tàisản sảnphẩm оборудование оборудования устройство устройства техника машина
    объект обладнання пристрій อุปกรณ์ ครุภัณฑ์ เครื่อง สินค้า 设备 設備 资产 資產 資産 物品 产品 產品 製品
    商品 仪器 儀器 機器 備品 装置 家電 장비 설비 자산 제품 기기 물품 품목`,
  record:
    "inventaris inventaire inventario registro patrimônio инвентарный инв інвентарний 记录 管理 관리",
  name: `nome naam namn navn nazwa název jméno nume denumire nama adı adi ad isim tên họtên имя фио
    название наименование назва найменування імя піб ชื่อ 名称 名稱 姓名 名前 氏名 品名 名 이름 성명 명칭 품명 명`,
  description: `descrição descrizione omschrijving beschrijving beskrivning beskrivelse opis popis
    descriere deskripsi uraian açıklama môtả nộidung описание опис รายละเอียด รายการ 描述 说明 說明 説明
    内容 內容 설명 내용 내역`,
  notes: `observações observação obs opmerking opmerkingen kommentar anteckningar uwagi poznámka
    observații catatan keterangan notlar ghichú примечание примечания комментарий примітка หมายเหตุ
    备注 備註 備考 メモ 비고 메모`,
  category:
    "categorie kategori kategoria danhmục категория категорія หมวดหมู่ 类别 類別 分类 分類 カテゴリ 분류",
  type: "jenis tipe soort rodzaj tür türü loại тип вид ประเภท 类型 類型 種別 種類 유형 종류 구분",
  brand: `produttore producent tillverkare märke merke mærke výrobce značka merk merek marka üretici
    hãng thươnghiệu марка производитель бренд виробник ยี่ห้อ 品牌 厂家 厂商 廠牌 メーカー 제조사 브랜드`,
  model: "modello модель รุ่น 规格型号 型号 型號 型番 型式 모델",
  serial: `seriale matricola seryjny sériové seri зав серийный заводской серійний 序列号 序列號 序號 出厂编号
    製造番号 シリアル 시리얼 일련번호`,
  number: "nomor numer číslo număr numarası numarasi stt номер ลำดับ 番号 号码 號碼 序号 번호",
  id: "codice kode kodu kod mã код รหัส 编号 編號 编码 코드",
  plate: "placa patente targa kenteken plaka госномер 车牌",
  room: `sala stanza kamer ruimte rum rom pokój místnost ruang ruangan oda phòng кабинет помещение
    комната кімната ห้อง 房间 房間 部屋 室 教室`,
  place: `localização local posizione ubicazione luogo locatie plats placering lokalizacja miejsce
    umístění locație lokasi konum yer vịtrí место местоположение расположение місце สถานที่ 位置 区域 地点
    地點 場所 위치 장소`,
  date: "data dato tanggal tgl tarih tarihi ngày дата วันที่ 日期 日付 年月日 时间 時間 日 날짜 일자 일시 일",
  year: "ano anno jaar år rok tahun yıl năm год рік 年份 年度 연도",
  purchase: `aquisição acquisto aankoop aanschaf inköp kjøp køb zakupu nákupu pořízení achiziție
    pembelian beli perolehan pengadaan satınalma alım alış mua покупки приобретения придбання ซื้อ
    购买 购置 采购 购入 購買 購置 購入 取得 구매 구입 취득`,
  install:
    "instalação installazione installatie pemasangan kurulum установки 安装 安裝 启用 設置 導入 설치",
  price:
    "preço prezzo prijs pris cena preț harga fiyat fiyatı đơngiá giá цена ціна ราคา 价格 價格 価格 单价 單價 単価 가격 단가",
  cost: "custo kostnad koszt biaya maliyet chiphí стоимость вартість ค่าใช้จ่าย 费用 費用 비용",
  value: "valore waarde värde wartość nilai 价值 原值",
  amount: "importo bedrag belopp kwota tutar сумма 金额 金額 금액",
  quantity: `quantidade qtd qtde quantità aantal antal antall ilość počet cantitate jumlah jml adet miktar
    sốlượng количество колво кількість จำนวน 数量 數量 台数 수량`,
  vendor:
    "fornecedor fornitore leverancier leverantör dostawca pemasok tedarikçi поставщик 供应商 供應商 購入先 구매처",
  warranty:
    "garanzia gwarancja záruka garansi garanti bảohành гарантия гарантии гарантія 保修 质保 保固 保証 보증",
  end: "fim scadenza vencimento berakhir bitiş окончания 到期 截止 期限 만료",
  status: "situação stato durum durumu trạngthái статус สถานะ 状态 狀態 状態 상태",
  condition: "kondisi tìnhtrạng состояние стан",
  service: `manutenção serviço reparo manutenzione intervento onderhoud underhåll serwis naprawa údržba
    perawatan pemeliharaan perbaikan bakım bakim bảotrì bảodưỡng sửachữa обслуживания ремонт ремонта ซ่อม
    维修 維修 维护 維護 保养 保養 修理 点検 整備 정비 수리 점검`,
  task: "ação atividade attività werkzaamheden tindakan pekerjaan kegiatan işlem работы работ 作業 措施 작업 조치",
  issue:
    "problema defeito falha guasto storing usterka kerusakan masalah arıza неисправность 故障 고장",
  provider: "responsável teknisi petugas teknisyen исполнитель мастер 人员 担当者 담당자",
  customer:
    "klant kund klient zákazník pelanggan müşteri kháchhàng клиент клиента клієнт ลูกค้า 客户 客戶 顧客 고객",
  contact: "contato contatto kontak контакт контактный 联系人 联系 聯絡",
  first: "voornaam förnamn fornavn imię prenume",
  surname: `sobrenome cognome achternaam efternamn etternavn efternavn nazwisko příjmení soyad soyadı
    фамилия прізвище นามสกุล`,
  middle: "отчество",
  company: `razãosocial azienda ragionesociale bedrijf företag perusahaan şirket côngty компания
    организация บริษัท 公司 会社 会社名 회사 업체 상호`,
  email: "eposta epost почта пошта อีเมล 电子邮件 电子邮箱 邮箱 メール メールアドレス 이메일",
  phone: `telefone fone telefoon telefonu telepon telp tlf điệnthoại sđt телефон телефона โทรศัพท์ เบอร์โทร
    电话 電話 手机 手機 携帯 전화 연락처 휴대폰`,
  mobile: "cellulare mobiel telemóvel",
  address:
    "endereço morada indirizzo adres adress adresa adresi alamat địachỉ адрес адреса ที่อยู่ 地址 住所 주소",
  street: "rua logradouro straat gata ulica ulice улица",
  city: `cidade bairro città comune plaats woonplaats miasto miejscowość město oraș kota şehir ilçe город
    місто 城市 市区町村`,
  region: "uf provinsi область 省份 都道府県",
  postcode: "cep postnummer kodpocztowy psč kodepos индекс 邮编 郵便番号 우편번호",
};
