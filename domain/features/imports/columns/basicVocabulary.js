/**
 * The commonest title words of further languages, by the concepts of `vocabulary.js`: Portuguese,
 * Italian, Dutch, Polish, Indonesian, Turkish, Russian, Chinese and Japanese.
 */
export const BASIC_WORDS_BY_CONCEPT = {
  item: `equipamento produto máquina attrezzatura prodotto apparaat barang alat aset mesin ekipman
    cihaz ürün оборудование оборудования устройство 设备 設備 资产 資產 資産 物品 機器 備品`,
  record: "инвентарный",
  name: "nome naam nazwa nama adı adi isim имя фио название наименование 名称 名稱 姓名 名前 氏名 品名 名",
  description:
    "descrição descrizione omschrijving opis deskripsi açıklama описание 描述 说明 説明 内容",
  notes: "observações opmerking catatan keterangan notlar примечание комментарий 备注 備註 備考",
  category: "categorie kategori категория 类别 類別 分类 分類",
  type: "jenis tipe soort тип вид 类型 類型 種別",
  brand: "produttore producent merk merek marka марка производитель 品牌 厂家 メーカー",
  model: "modello модель 型号 型號 型番",
  serial: "seriale matricola seri серийный заводской 序列号 序列號 シリアル",
  number: "nomor numarası numarasi номер 番号",
  id: "codice kode kodu код 编号 編號 编码",
  room: "sala stanza kamer ruang ruangan кабинет помещение 房间 房間 部屋 室 教室",
  place:
    "localização posizione locatie lokalizacja lokasi konum место местоположение 位置 地点 地點 場所",
  date: "data tanggal tgl tarih tarihi дата 日期 日付",
  purchase: "aquisição acquisto aankoop pembelian beli perolehan покупки 购买 购置 購買 購入",
  install: "instalação installazione установки 安装 安裝 設置",
  price: "preço prezzo prijs cena harga fiyat цена 价格 價格 価格 单价",
  cost: "custo biaya maliyet стоимость 费用 費用",
  quantity: "quantidade quantità aantal ilość jumlah adet miktar количество 数量 數量",
  vendor: "fornecedor fornitore leverancier поставщик 供应商",
  warranty: "garanzia garansi garanti гарантия 保修 保証",
  status: "durum статус 状态 狀態 状態",
  service: "manutenção serviço manutenzione onderhoud perawatan bakım bakim обслуживания 维修 保养",
  customer: "klant pelanggan müşteri клиент клиента 客户 客戶 顧客",
  first: "voornaam imię",
  surname: "sobrenome cognome achternaam nazwisko soyad soyadı фамилия",
  company: "azienda bedrijf perusahaan şirket компания организация 公司 会社 会社名",
  email: "eposta почта 邮箱 メール メールアドレス",
  phone: "telefone telefoon telepon telp телефон 电话 電話 手机",
  address: "endereço indirizzo adres alamat адрес 地址 住所",
  street: "rua logradouro straat улица",
  city: "cidade bairro città plaats miasto kota şehir город 城市",
  postcode: "cep индекс",
};
